import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type {
  AppConfig,
  DatePickerProps,
  ViewfinderProps,
} from '../../src/platform';

export const TEST_CONFIG: AppConfig = {
  apiUrl: 'https://api.todoku.test',
  termsUrl: 'https://todoku.test/terms',
  privacyUrl: 'https://todoku.test/privacy',
};

function createCamera() {
  let photoCount = 0;
  const capturePhoto = jest.fn(async () => `file:///photo-${++photoCount}`);

  function Viewfinder({ ref, onReady, ...props }: ViewfinderProps) {
    useImperativeHandle(ref, () => ({ capturePhoto }));
    useEffect(() => onReady({ hasTorch: true }), [onReady]);
    return <View testID="viewfinder" {...props} />;
  }

  return {
    capturePhoto,
    getPermissionStatus: jest.fn().mockResolvedValue('granted'),
    requestPermission: jest.fn().mockResolvedValue('granted'),
    Viewfinder,
  };
}

function createFileCache() {
  const uriByKey = new Map<string, string>();
  return {
    download: jest.fn(async ({ key }) => {
      const uri = `file:///cache/${key}`;
      uriByKey.set(key, uri);
      return uri;
    }),
    getUri: jest.fn(async key => uriByKey.get(key) ?? null),
    listKeys: jest.fn(async () => [...uriByKey.keys()]),
    remove: jest.fn(async key => {
      uriByKey.delete(key);
    }),
    clear: jest.fn(async () => uriByKey.clear()),
    deleteTemporaryFile: jest.fn().mockResolvedValue(undefined),
  };
}

function createSecureStore() {
  let sessionToken: string | null = null;
  return {
    getSessionToken: jest.fn(async () => sessionToken),
    setSessionToken: jest.fn(async token => {
      sessionToken = token;
    }),
    clearSessionToken: jest.fn(async () => {
      sessionToken = null;
    }),
  };
}

/** Pick a date with `fireEvent(screen.getByTestId('date-picker'), 'confirm', '2027-02-01')`. */
function DatePicker(props: DatePickerProps) {
  return props.isVisible ? <View testID="date-picker" {...props} /> : null;
}

/** In-memory `PlatformServices` whose methods are all Jest mocks. */
export function createTestPlatform() {
  return {
    appleSignIn: {
      isAvailable: true,
      signIn: jest.fn().mockResolvedValue(null),
    },
    billing: {
      getPlans: jest.fn().mockResolvedValue([]),
      buy: jest.fn().mockResolvedValue({ outcome: 'failed' }),
      restore: jest.fn().mockResolvedValue({ outcome: 'none' }),
      status: jest.fn().mockResolvedValue({
        isStoreAvailable: false,
        subscription: null,
        manageSubscriptionUrl: 'https://store.test/subscriptions',
      }),
    },
    camera: createCamera(),
    DatePicker,
    fileCache: createFileCache(),
    imageCompressor: {
      compressImage: jest.fn(async sourceUri => ({
        uri: `${sourceUri}.jpg`,
        width: 1500,
        height: 2000,
      })),
    },
    localNotifications: {
      getPermissionStatus: jest.fn().mockResolvedValue('granted'),
      replaceSchedule: jest.fn().mockResolvedValue(undefined),
      cancelAll: jest.fn().mockResolvedValue(undefined),
    },
    multipart: {
      appendFile: jest.fn(async (formData, fieldName, file) =>
        formData.append(fieldName, file.uri),
      ),
    },
    network: {
      subscribe: jest.fn(listener => {
        listener(true);
        return () => {};
      }),
    },
    photoLibrary: { pickPhotos: jest.fn().mockResolvedValue([]) },
    push: {
      requestPermission: jest.fn().mockResolvedValue('granted'),
      getToken: jest.fn().mockResolvedValue(null),
      onReceive: jest.fn().mockReturnValue(() => {}),
    },
    secureStore: createSecureStore(),
    systemLinks: {
      openAppSettings: jest.fn().mockResolvedValue(undefined),
      openUrl: jest.fn().mockResolvedValue(undefined),
    },
  };
}
