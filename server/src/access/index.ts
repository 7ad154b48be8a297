export { printPairing, publicUrlOf } from './pairing';
export { loadAccessToken, replaceAccessToken, type AccessToken } from './token';
export { openVault, type Vault } from './vault';
