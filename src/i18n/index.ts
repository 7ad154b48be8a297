export { compareNames } from './compare-names';
export { describeFault } from './describe-fault';
export { formatBytes, formatDate, formatDuration, formatNumber, formatRecent } from './format';
export { applyLanguage, i18n, LANGUAGE_NAMES } from './language';
