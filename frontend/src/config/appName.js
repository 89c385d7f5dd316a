export const APP_NAME = 'Rookscout';
