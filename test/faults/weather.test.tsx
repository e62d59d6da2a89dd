import { describeFaultMatrix } from '../utils/faultMatrix';
import { closeConnection } from '../utils/mockServer';
import { mockServer } from '../utils/renderApp';

const path = '/';
const dueTime = '2027-01-13T18:20';

describeFaultMatrix([
  { operation: 'getUltraSrtNcst', resourceName: 'observation', path, dueTime, contentLabel: /^Humidity \d/ },
  {
    operation: 'getVilageFcst',
    resourceName: 'shortForecast',
    path,
    dueTime,
    contentLabel: /^Tomorrow 09:00/,
  },
  {
    operation: 'getMidLandFcst',
    resourceName: 'midLandForecast',
    path,
    dueTime,
    contentLabel: /^Wednesday 20 Jan.+Rain chance/,
  },
  {
    operation: 'getMidTa',
    resourceName: 'midTemperatureForecast',
    path,
    dueTime,
    contentLabel: /^Wednesday 20 Jan, low −?\d/,
  },
]);

describe('with no short-range forecast to supply the same hours', () => {
  beforeEach(() => {
    mockServer.setScenario('rain');
    mockServer.setOverride('getVilageFcst', closeConnection);
  });

  describeFaultMatrix([
    {
      operation: 'getUltraSrtFcst',
      resourceName: 'ultraShortForecast',
      path,
      dueTime,
      contentLabel: /^(Rain|Snow).* (from|until|for) /,
    },
  ]);
});

describe('in a cold wave', () => {
  beforeEach(() => mockServer.setScenario('coldWave'));

  describeFaultMatrix([
    {
      operation: 'getPwnStatus',
      resourceName: 'warnings',
      path,
      dueTime,
      contentLabel: /^Cold wave warning/,
    },
  ]);
});
