import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../context/theme.context';
import {useLayout} from '../hooks/useLayout';
import {RADII} from '../utils/theme';
import {IconButton} from './Button';
import {Card, Divider} from './Card';
import {Layer} from './overlays/Layer';
import {OverlayOutlet} from './overlays/OverlayOutlet';
import {Text} from './Text';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Buttons that stay in view under the content. */
  footer?: ReactNode;
  /** For content that scrolls by itself: the sheet is tall and adds no padding. */
  holdsList?: boolean;
  children: ReactNode;
}

/** Open for as long as it is mounted: a bottom sheet, or on a wide screen a centred dialog. */
export function Sheet({
  title,
  onClose,
  footer,
  holdsList,
  children,
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {isWide} = useLayout();
  const {top, bottom} = useSafeAreaInsets();
  const place = isWide
    ? styles.centred
    : [styles.docked, {paddingBottom: bottom}];
  return (
    <Layer label={title} onClose={onClose}>
      <GestureHandlerRootView
        style={[styles.fill, {backgroundColor: colors.scrim}]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.stage,
            isWide && styles.wideStage,
            {paddingTop: top + 24},
          ]}>
          <Card
            style={[
              styles.sheet,
              place,
              holdsList && styles.tall,
              {backgroundColor: colors.page},
            ]}>
            <View className="flex-row items-center gap-2 py-3 pl-4 pr-2">
              <Text
                variant="title"
                role="heading"
                aria-level={2}
                numberOfLines={2}
                className="flex-1">
                {title}
              </Text>
              <IconButton
                label={t('common.close')}
                icon="close"
                onPress={onClose}
              />
            </View>
            {holdsList ? (
              <View className="flex-1">{children}</View>
            ) : (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            )}
            {footer && (
              <>
                <Divider />
                <View className="flex-row gap-3 p-4">{footer}</View>
              </>
            )}
          </Card>
        </KeyboardAvoidingView>
        <OverlayOutlet />
      </GestureHandlerRootView>
    </Layer>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  // A browser gives it the focus, and would outline the whole window.
  scrim: {outlineStyle: 'solid', outlineWidth: 0},
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  wideStage: {justifyContent: 'center'},
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 640,
    borderRadius: RADII.sheet,
    overflow: 'hidden',
  },
  centred: {marginBottom: 24},
  docked: {
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderBottomWidth: 0,
  },
  tall: {height: 720},
  content: {gap: 16, padding: 16, paddingTop: 4},
});
