export { EditAddressScreen } from './screens/EditAddressScreen';
export { ReenterTokenScreen } from './screens/ReenterTokenScreen';
export { SetupScreen } from './screens/SetupScreen';
export { WelcomeScreen } from './screens/WelcomeScreen';
