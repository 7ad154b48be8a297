import { Redirect, useLocalSearchParams } from 'expo-router';

import { pairingPath, type Pairing } from '../../model/pairing';

export function PairScreen() {
  return <Redirect href={pairingPath(useLocalSearchParams<Partial<Pairing>>())} />;
}
