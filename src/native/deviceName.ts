import {Platform} from 'react-native';

export const deviceName =
  Platform.OS === 'android'
    ? `${Platform.constants.Brand} ${Platform.constants.Model}`
    : 'iPhone';
