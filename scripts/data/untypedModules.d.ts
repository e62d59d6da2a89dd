declare module '@tenqube/react-korea-bubble-map/dist/cjs/*' {
  const topology: import('topojson-specification').Topology;
  export default topology;
}

declare module 'mapshaper' {
  export function applyCommands(
    commands: string,
    inputFiles: Record<string, object>,
  ): Promise<Record<string, string | Buffer>>;
}
