import {
  FORECAST_OPERATION,
  HISTORY_OPERATION,
  READINGS_OPERATION,
  STATIONS_OPERATION,
} from '../utils/airKorea';
import { describeFaultMatrix } from '../utils/faultMatrix';

const dueTime = '2027-01-13T17:30';

describeFaultMatrix([
  {
    operation: READINGS_OPERATION,
    resourceName: 'airReadings',
    path: '/air',
    dueTime,
    contentLabel: /^Seoul, /,
  },
  {
    operation: STATIONS_OPERATION,
    resourceName: 'airStations',
    path: '/air',
    dueTime: '2027-01-21T14:52',
    contentLabel: /km from/,
  },
  {
    operation: FORECAST_OPERATION,
    resourceName: 'dustForecast',
    path: '/air',
    dueTime,
    contentLabel: /^Tomorrow, PM10 (good|moderate|unhealthy|very)/i,
  },
  {
    operation: HISTORY_OPERATION,
    resourceName: 'airHistory',
    path: '/station?name=마포구',
    dueTime,
    contentLabel: /Last 24 hours, Low \d/,
  },
]);
