import NetInfo from '@react-native-community/netinfo';

// By default the library probes a Google host every 60 s on iOS.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network = {
  async checkIsOffline() {
    const {isConnected, type} = await NetInfo.refresh();
    // iOS reports an unknown state as disconnected.
    return isConnected === false && type !== 'unknown';
  },
};
