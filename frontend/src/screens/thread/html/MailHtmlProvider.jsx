import { RenderHTMLConfigProvider, TRenderEngineProvider } from '@native-html/render';
import { t } from 'i18next';
import { useMemo } from 'react';
import { Linking } from 'react-native';
import { TEXT_VARIANTS } from '../../../config/theme';
import { useDialogs } from '../../../context/DialogProvider';
import { useAppTheme } from '../../../context/theme';
import { useToaster } from '../../../context/ToastProvider';
import { getMatchStyles } from '../../search/HighlightedText';
import { MailImage } from './MailImage';
import { MailTable } from './MailTable';

const RENDERERS = { img: MailImage, table: MailTable };
const TEXT_PROPS = { selectable: true };
const MAX_SHOWN_URL_LENGTH = 300;

function buildEngineConfig(theme) {
  const { colors, tones } = theme;
  const block = { marginTop: 0, marginBottom: 8 };
  const subheading = { ...TEXT_VARIANTS.bodyStrong, ...block };
  return {
    emSize: TEXT_VARIANTS.body.fontSize,
    baseStyle: { ...TEXT_VARIANTS.body, color: colors.text },
    classesStyles: getMatchStyles(theme),
    tagsStyles: {
      p: block,
      ul: block,
      ol: block,
      h1: { ...TEXT_VARIANTS.title, ...block },
      h2: { ...TEXT_VARIANTS.heading, ...block },
      h3: subheading,
      h4: subheading,
      h5: subheading,
      h6: subheading,
      pre: { ...TEXT_VARIANTS.small, ...block },
      a: { color: colors.primary, textDecorationColor: colors.primary },
      hr: { backgroundColor: colors.border },
      mark: { backgroundColor: tones.purple.fill, color: tones.purple.text },
      blockquote: {
        marginTop: 0,
        marginBottom: 0,
        marginLeft: 0,
        marginRight: 0,
        paddingLeft: 6,
        borderLeftWidth: 2,
        borderLeftColor: colors.border,
      },
    },
  };
}

// Clients forward phishing to a help desk, and a phone has no hover to reveal where a link goes.
async function openLink(url, { dialogs, toaster }) {
  const prompt = {
    title: t('thread.openLinkTitle'),
    message: url.slice(0, MAX_SHOWN_URL_LENGTH),
    confirmLabel: t('thread.openLink'),
  };
  if (url.startsWith('http') && !(await dialogs.confirm(prompt))) return;
  await Linking.openURL(url).catch(() => toaster.show({ message: t('thread.linkFailed'), tone: 'red' }));
}

/** Builds the HTML engine once for every MailHtml below it. */
export function MailHtmlProvider({ children }) {
  const theme = useAppTheme();
  const dialogs = useDialogs();
  const toaster = useToaster();
  const engineConfig = useMemo(() => buildEngineConfig(theme), [theme]);
  const renderersProps = useMemo(
    () => ({ a: { onPress: (event, url) => openLink(url, { dialogs, toaster }) } }),
    [dialogs, toaster],
  );

  return (
    <TRenderEngineProvider {...engineConfig}>
      <RenderHTMLConfigProvider
        enableExperimentalBRCollapsing
        enableExperimentalGhostLinesPrevention
        renderers={RENDERERS}
        renderersProps={renderersProps}
        defaultTextProps={TEXT_PROPS}
      >
        {children}
      </RenderHTMLConfigProvider>
    </TRenderEngineProvider>
  );
}
