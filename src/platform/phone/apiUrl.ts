import Config from 'react-native-config';

const DEBUG_API_URL = 'http://localhost:8000';

/** Reads API_URL from the build configuration. A release build accepts only HTTPS. */
export const getApiUrl = (): string => {
  if (__DEV__) {
    return Config.API_URL ?? DEBUG_API_URL;
  }
  if (!Config.API_URL?.startsWith('https://')) {
    throw new Error(
      `API_URL (${Config.API_URL}) must start with https:// in a release build`,
    );
  }
  return Config.API_URL;
};
