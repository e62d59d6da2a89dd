import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createRuntime, RuntimeContext } from '@/hooks/runtime';
import type { Services } from '@/services/services';
import { defineBadgeTask } from '@/tasks/updateBadge';

/** Starts the app with `services`. An entry module calls it while it is evaluated. */
export function registerApp(services: Services): void {
  const runtime = createRuntime(services);
  const routes = require.context('./app');
  defineBadgeTask(runtime);
  void preventAutoHideAsync();

  registerRootComponent(function App() {
    return (
      <RuntimeContext value={runtime}>
        <ExpoRoot context={routes} />
      </RuntimeContext>
    );
  });
}
