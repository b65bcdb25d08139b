const androidOnly = {platforms: {ios: null}};
const iosOnly = {platforms: {android: null}};

// Import these only from .android.ts or .ios.ts files: they reach for native code on import.
module.exports = {
  dependencies: {
    // An iPhone reaches printers by Bluetooth Low Energy, and Android by Classic.
    'react-native-ble-manager': iosOnly,
    'react-native-bluetooth-classic': androidOnly,
    // For USB printers. Its iOS half is a closed binary.
    'react-native-thermal-receipt-printer': androidOnly,
    // iOS reads QR codes itself, and this library's pod breaks simulator builds.
    'react-native-vision-camera-barcode-scanner': androidOnly,
  },
};
