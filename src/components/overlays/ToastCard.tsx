import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {type ToastContent, useOverlays} from '../../context/overlays.context';
import {useTheme} from '../../context/theme.context';
import {useLayout} from '../../hooks/useLayout';
import {Button, IconButton} from '../Button';
import {Card} from '../Card';
import {IconTile} from '../Icon';
import {ACCENT_ICONS} from '../Notice';
import {Text} from '../Text';

/** Shown at the top, clear of the keyboard, the total and Submit. */
export function ToastCard({
  message,
  detail,
  accent = 'success',
  action,
}: ToastContent): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {isCompact} = useLayout();
  const {toast} = useOverlays();
  const top = useSafeAreaInsets().top + 6;
  const dismiss = (): void => toast(undefined);

  useEffect(
    () => AccessibilityInfo.announceForAccessibility(message),
    [message],
  );

  return (
    <View style={[styles.dock, !isCompact && styles.centred, {top}]}>
      <Card
        role="status"
        style={[
          styles.toast,
          {borderLeftColor: colors.mark[accent], boxShadow: colors.shadow},
        ]}>
        <IconTile name={ACCENT_ICONS[accent]} size={32} accent={accent} />
        <View className="flex-1 py-1">
          <Text variant="smallBold">{message}</Text>
          {detail ? (
            <Text variant="small" tone="muted" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
        </View>
        {action ? (
          <Button
            label={action.label}
            kind="plain"
            isSmall
            onPress={() => {
              dismiss();
              action.onPress();
            }}
          />
        ) : (
          <IconButton
            label={t('common.dismiss')}
            icon="close"
            onPress={dismiss}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  // The header's menu or back button stays in reach.
  dock: {
    position: 'absolute',
    left: 52,
    right: 8,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  centred: {right: 52},
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: '100%',
    maxWidth: 420,
    padding: 2,
    paddingLeft: 10,
    borderLeftWidth: 5,
  },
});
