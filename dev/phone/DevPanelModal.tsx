import { useEffect, useState, type ReactNode } from 'react';
import { Button, DevSettings, Modal, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { DevPanel, type DevPanelProps } from '../panel/DevPanel';
import type { SettingName } from '../settings';

// Notifications are real on a phone, so their settings are omitted.
const PHONE_SETTING_NAMES: SettingName[] = [
  'camera',
  'network',
  'store',
  'purchase',
  'restore',
  'appleSignIn',
];

/** Opens from React Native's dev menu. */
export function DevPanelModal(props: DevPanelProps): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  const hidePanel = (): void => setIsVisible(false);

  useEffect(() => {
    DevSettings.addMenuItem('Sign-in code and fakes', () => setIsVisible(true));
  }, []);

  return (
    <Modal
      visible={isVisible}
      animationType="slide"
      presentationStyle="pageSheet"
      onRequestClose={hidePanel}
    >
      <SafeAreaView style={styles.container}>
        <DevPanel {...props} settingNames={PHONE_SETTING_NAMES} />
        <Button title="Close" onPress={hidePanel} />
      </SafeAreaView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: '#ffffff', flex: 1 },
});
