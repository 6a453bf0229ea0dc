import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Row, Text, Touchable } from '../../../components';
import { lightTheme } from '../../../config/theme';
import { defineStyles } from '../../../context/theme';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { getAttachmentRoute } from '../messageRoutes';
import { useAttachmentUrl } from '../useAttachmentFile';
import { useRemoteImages } from '../useRemoteImages';
import { MessageContext } from './messageContext';

// Tracking pixels and spacers.
const MAX_INVISIBLE_SIZE = 2;
const MAX_ICON_WIDTH = 48;
const UNLOADED_SIZE = { width: 160, height: 90 };
const ALIGNMENTS = { center: 'center', right: 'flex-end' };

function ImagePlaceholder({ attributes, state }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stateLabel = t(`thread.imageStates.${state}`);
  const isIcon = Number(attributes.width) <= MAX_ICON_WIDTH;
  return (
    <Row
      accessible
      role="img"
      aria-label={[stateLabel, attributes.alt].filter(Boolean).join(': ')}
      gap={6}
      style={styles.placeholder}
    >
      <Icon name={state === 'blocked' ? 'eye-off-outline' : 'image-outline'} size={16} color="textMuted" />
      {!isIcon && (
        <Text variant="caption" color="textMuted" numberOfLines={2} style={styles.placeholderText}>
          {attributes.alt || stateLabel}
        </Text>
      )}
    </Row>
  );
}

function hasBackground(tnode) {
  return Boolean(tnode) && (Boolean(tnode.getNativeStyles().backgroundColor) || hasBackground(tnode.parent));
}

function Picture({ source, tnode, label, onPress }) {
  const { attributes } = tnode;
  const styles = useStyles();
  const [naturalSize, setNaturalSize] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const Frame = onPress ? Touchable : View;
  const frameProps = onPress ? { onPress } : {};
  // A format that the app cannot draw can still be opened, and shared from there.
  if (hasFailed) {
    return (
      <Frame {...frameProps} style={styles.frame}>
        <ImagePlaceholder attributes={attributes} state="unavailable" />
      </Frame>
    );
  }

  const declaredSize = { width: Number(attributes.width), height: Number(attributes.height) };
  const size = [naturalSize, declaredSize, UNLOADED_SIZE].find(
    (candidate) => candidate?.width && candidate.height,
  );
  const aspectRatio = size.width / size.height;
  const width = declaredSize.width || declaredSize.height * aspectRatio || size.width;
  return (
    <Frame {...frameProps} style={[styles.frame, { width }]}>
      <Image
        source={source}
        accessibilityLabel={label}
        contentFit="contain"
        onLoad={(event) => setNaturalSize(event.source)}
        onError={() => setHasFailed(true)}
        style={[styles.image, !hasBackground(tnode) && styles.whitePage, { aspectRatio }]}
      />
    </Frame>
  );
}

function EmbeddedImage({ message, tnode }) {
  const { attributes, markers } = tnode;
  const attachment = message.attachments.find(({ contentId }) => `cid:${contentId}` === attributes.src);
  const { url, status } = useAttachmentUrl(attachment?.storageKey);
  if (!url)
    return (
      <ImagePlaceholder attributes={attributes} state={status === 'loading' ? 'loading' : 'unavailable'} />
    );
  return (
    <Picture
      source={{ uri: url, cacheKey: attachment.storageKey }}
      tnode={tnode}
      label={attributes.alt || attachment.fileName}
      onPress={markers.anchor ? null : () => router.push(getAttachmentRoute(message, attachment))}
    />
  );
}

function RemoteImage({ message, tnode }) {
  const { attributes } = tnode;
  const { t } = useTranslation();
  const { isAllowed } = useRemoteImages(message);
  if (!isAllowed) return <ImagePlaceholder attributes={attributes} state="blocked" />;
  return (
    <Picture source={{ uri: attributes.src }} tnode={tnode} label={attributes.alt || t('thread.image')} />
  );
}

/** The renderer of `img`, and the only place where a mail can cause a request. */
export function MailImage({ tnode }) {
  const message = useContext(MessageContext);
  const isOffline = useIsOffline();
  const { attributes } = tnode;
  if ([attributes.width, attributes.height].some((size) => Number(size) <= MAX_INVISIBLE_SIZE)) return null;

  const ImageComponent = attributes.src.startsWith('cid:') ? EmbeddedImage : RemoteImage;
  // The key resets a recycled row, and retries a failed load after a reconnect.
  return (
    <View style={{ alignItems: ALIGNMENTS[tnode.styles.nativeTextFlow.textAlign] ?? 'flex-start' }}>
      <ImageComponent key={`${message.id}/${attributes.src}/${isOffline}`} message={message} tnode={tnode} />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  frame: { maxWidth: '100%', marginVertical: 4 },
  image: { width: '100%', borderRadius: 4 },
  // Outside a coloured block, a transparent picture was drawn for a white page.
  whitePage: { backgroundColor: lightTheme.colors.card },
  placeholder: {
    maxWidth: '100%',
    marginVertical: 4,
    padding: 8,
    borderRadius: 8,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  placeholderText: { flexShrink: 1 },
}));
