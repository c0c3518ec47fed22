import type { ReactNode } from 'react';
import { Pressable, ScrollView, Text, View } from 'react-native';

import type { DevServer } from '../devServer';
import {
  SETTING_OPTIONS,
  useSettings,
  type SettingName,
  type SettingsStore,
} from '../settings';
import { styles } from './DevPanel.styles';
import { useSignInCode } from './useSignInCode';

const SETTING_LABELS: Record<SettingName, string> = {
  camera: 'Camera',
  network: 'Network',
  store: 'Store',
  purchase: 'Next purchase',
  restore: 'Restore finds',
  notificationPermission: 'Notification permission',
  notificationPrompt: 'Answer to the notification prompt',
  pushToken: 'Push token',
  appleSignIn: 'Apple sign-in',
};

export interface DevPanelProps {
  devServer: DevServer;
  settingsStore: SettingsStore;
  /** Defaults to every setting. */
  settingNames?: SettingName[];
}

export function DevPanel({
  devServer,
  settingsStore,
  settingNames = Object.keys(SETTING_LABELS) as SettingName[],
}: DevPanelProps): ReactNode {
  const signInCode = useSignInCode(devServer);
  const settings = useSettings(settingsStore);

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <View style={styles.group}>
        <Text style={styles.label}>
          {signInCode ? `Sign-in code for ${signInCode.email}` : 'Sign-in code'}
        </Text>
        {signInCode ? (
          <Text selectable style={styles.code}>
            {signInCode.code}
          </Text>
        ) : (
          <Text style={styles.text}>
            Sign in with any e-mail address. Its code appears here.
          </Text>
        )}
      </View>
      {settingNames.map(name => (
        <View
          key={name}
          role="radiogroup"
          aria-label={SETTING_LABELS[name]}
          style={styles.group}
        >
          <Text style={styles.label}>{SETTING_LABELS[name]}</Text>
          <View style={styles.options}>
            {SETTING_OPTIONS[name].map(value => (
              <Pressable
                key={value}
                role="radio"
                aria-checked={value === settings[name]}
                onPress={() => settingsStore.updateSettings({ [name]: value })}
                style={[
                  styles.option,
                  value === settings[name] && styles.selectedOption,
                ]}
              >
                <Text style={styles.text}>{value}</Text>
              </Pressable>
            ))}
          </View>
        </View>
      ))}
    </ScrollView>
  );
}
