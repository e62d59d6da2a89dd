import type { ScenarioName } from './scenarios';

export interface MockRequest {
  /** The decoded query parameters. The operation `images` has `fileName`. */
  params: Record<string, string>;
  now: Date;
  scenario: ScenarioName;
}

export interface MockResponse {
  status: number;
  contentType: string;
  body: string | Buffer;
}

export type OperationHandler = (request: MockRequest) => MockResponse | Promise<MockResponse>;

/** Handlers by operation name, such as `getVilageFcst`. */
export type HandlerTable = Record<string, OperationHandler>;
