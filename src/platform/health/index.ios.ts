import { isHealthDataAvailable } from '@kingstinct/react-native-healthkit';
import { healthKit } from './health-kit';

export const healthStore = isHealthDataAvailable() ? healthKit : null;
