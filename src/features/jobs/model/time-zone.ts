export const getDeviceTimeZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;
