import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityProps, StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, getTint, radii } from '../../constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export type DeleteActionProps = Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
>;

interface SwipeToDeleteProps {
  onDelete: () => unknown;
  /** Spread `actionProps` on the row's touchable, so that a screen reader can delete it too. */
  children: (actionProps: DeleteActionProps) => ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Swipeable
      overshootRight={false}
      childrenContainerStyle={styles.content}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Touchable
          label={t('delete')}
          aria-hidden
          style={styles.action}
          onPress={() => {
            swipeable.reset();
            onDelete();
          }}
        >
          <Icon name="trash" color="danger" size={22} />
        </Touchable>
      )}
    >
      {children({
        accessibilityActions: [{ name: 'delete', label: t('delete') }],
        onAccessibilityAction: () => onDelete(),
      })}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  content: { backgroundColor: colors.card, borderRadius: radii.card },
  action: {
    width: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: getTint('danger'),
  },
});
