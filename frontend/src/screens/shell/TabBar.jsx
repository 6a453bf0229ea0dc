import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../components';
import { getTabSections } from '../../config/sections';
import { defineStyles } from '../../context/theme';
import { useMember } from '../../hooks/useMember';

const MORE_TAB = { id: 'more', routeName: 'more', icon: 'grid' };

function TabIcon({ tab, isSelected }) {
  const styles = useStyles();
  if (tab.id === 'home') {
    return (
      <View style={[styles.homeCircle, isSelected && styles.selectedHomeCircle]}>
        <Icon name={tab.icon} size={22} color={isSelected ? 'onAccent' : 'onPrimary'} />
      </View>
    );
  }
  return (
    <View style={[styles.pill, isSelected && styles.selectedPill]}>
      <Icon
        name={isSelected ? tab.icon : `${tab.icon}-outline`}
        size={22}
        color={isSelected ? 'primary' : 'textMuted'}
      />
    </View>
  );
}

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tabs = [...getTabSections(useMember()), MORE_TAB];
  const selectedTab = tabs.find((tab) => tab.routeName === state.routes[state.index].name) ?? MORE_TAB;

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" aria-label={t('common.mainNavigation')} style={styles.tabs}>
        {tabs.map((tab) => (
          <Touchable
            key={tab.id}
            role="tab"
            aria-selected={tab === selectedTab}
            onPress={() => navigation.navigate(tab.routeName)}
            style={styles.tab}
          >
            <TabIcon tab={tab} isSelected={tab === selectedTab} />
            <Text
              variant="captionStrong"
              color={tab === selectedTab ? 'primary' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`sections.${tab.id}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tabs: { width: '100%', maxWidth: 600, flexDirection: 'row' },
  // A long name takes width from its neighbours.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 52,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingTop: 8,
    paddingBottom: 6,
  },
  pill: { width: 44, height: 32, borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
  selectedPill: { backgroundColor: colors.primaryTint },
  homeCircle: {
    width: 48,
    height: 48,
    marginTop: -16,
    borderRadius: 24,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  selectedHomeCircle: {
    backgroundColor: colors.accent,
    boxShadow: `0 4px 10px ${colors.shadow}`,
    transform: [{ translateY: -3 }],
  },
}));
