import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, READABLE_LAYOUT } from '../config/theme';
import { useScreenFrame } from '../context/screenFrame';
import { defineStyles } from '../context/theme';
import { navigateBack } from '../utils/navigation';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { ResultState } from './States';
import { Text } from './Text';

// Keeps the focused field and its error above the footer while the keyboard is open.
const KEYBOARD_CLEARANCE = 110;

/** Lets a browser's keyboard scroll a region that has no focusable content. */
export const KEYBOARD_SCROLLING = Platform.select({ web: { tabIndex: 0 } });

const MAX_LARGE_TITLE_LENGTH = 22;

function TitleBar({ title, subtitle, actions }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hasBackButton } = useScreenFrame();
  return (
    <Row style={[styles.titleBar, hasBackButton && styles.titleBarWithBack]}>
      {hasBackButton && (
        <IconButton
          variant="plain"
          color="text"
          icon="chevron-back"
          label={t('common.back')}
          onPress={navigateBack}
          style={styles.back}
        />
      )}
      <Column grow>
        {typeof title === 'string' ? (
          <Text
            role="heading"
            variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
        ) : (
          title
        )}
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  );
}

/** Pads a control, such as a SearchInput, inside a screen's `toolbar`. */
export function ToolbarItem({ children }) {
  return <View style={useStyles().toolbarItem}>{children}</View>;
}

/**
 * A page: title bar, `toolbar`, app-wide banners, body and a `footer` that stays above the keyboard.
 * The body scrolls at a readable width, or at full width with `isWide`; pass `isScrollable={false}` for a
 * list. `header` replaces the title bar and toolbar, and must pad the top inset itself.
 */
export function Screen({
  header,
  toolbar,
  footer,
  isScrollable = true,
  isWide = false,
  children,
  ...titleProps
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasTabBar, banners } = useScreenFrame();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const footerBar = footer && (
    <View style={[styles.footer, { paddingBottom: bottomInset }]}>
      <View style={styles.footerContent}>{footer}</View>
    </View>
  );

  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {header ?? (
        <View style={[styles.header, { paddingTop: insets.top }]}>
          <View style={!isWide && styles.readable}>
            <TitleBar {...titleProps} />
            {toolbar}
          </View>
        </View>
      )}
      {banners}
      {isScrollable ? (
        <>
          <KeyboardAwareScrollView
            {...KEYBOARD_SCROLLING}
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={{ paddingBottom: footer ? 0 : bottomInset }}
          >
            <View style={[styles.body, !isWide && styles.readable]}>{children}</View>
          </KeyboardAwareScrollView>
          {footer && <KeyboardStickyView offset={{ opened: bottomInset }}>{footerBar}</KeyboardStickyView>}
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.fill}>
          <View style={[styles.fill, !footer && { paddingBottom: bottomInset }]}>{children}</View>
          {footerBar}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

/** A whole page for a `result` that is not `ready`. */
export function StateScreen({ title, result }) {
  return (
    <Screen title={title}>
      <ResultState {...result} />
    </Screen>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  readable: READABLE_LAYOUT,
  header: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.card },
  titleBar: { minHeight: 60, paddingHorizontal: GUTTER, paddingVertical: 8 },
  titleBarWithBack: { paddingLeft: 4 },
  back: { marginRight: -6 },
  toolbarItem: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  body: { gap: 16, padding: GUTTER, paddingBottom: 32 },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  footerContent: { ...READABLE_LAYOUT, gap: 8, paddingHorizontal: GUTTER, paddingVertical: 10 },
}));
