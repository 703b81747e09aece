import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Inline, Text, Touchable } from '../../../components';
import { space } from '../../../theme';
import { useActiveOrg } from '../hooks/useActiveOrg';
import OrgLogo from './OrgLogo';

/** A screen header that names the active organization and opens the picker. */
export default function OrgSwitcher({ subtitle }) {
  const navigation = useNavigation();
  const { org } = useActiveOrg();
  if (!org) return null;

  const openPicker = () => navigation.navigate('Organizations');

  // The whole header takes the tap; a screen reader gets the button and `subtitle` separately.
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={openPicker} style={styles.switcher}>
      <OrgLogo org={org} size={38} />
      <View style={styles.shrink}>
        <Touchable label={`${org.name}, switch organization`} onPress={openPicker}>
          <Inline gap="xs">
            <Text
              variant="section"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={styles.shrink}
            >
              {org.name}
            </Text>
            <Icon name="chevron-down" size={16} tone="text" />
          </Inline>
        </Touchable>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  switcher: { minHeight: space.target, flexDirection: 'row', alignItems: 'center', gap: 10 },
  shrink: { flexShrink: 1 },
});
