import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../components/ui';
import { colors, MAX_BAR_FONT_SCALE, spacing } from '../constants/theme';
import type { TabParams } from './routes';

const TAB_ICONS = {
  Today: 'today',
  Scan: 'scan',
  Train: 'barbell',
  Feed: 'people',
  Market: 'storefront',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();

  function pressTab({ key, name }: Route<string>): void {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isSelected = state.index === index;
        const color = isSelected ? 'accentText' : 'secondaryText';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => pressTab(route)}
            style={styles.tab}
          >
            <Icon
              name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              size={24}
              color={color}
            />
            <Text variant="small" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.tabBar },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
});
