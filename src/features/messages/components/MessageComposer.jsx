import { buildExcerpt, MAX_MESSAGE_LENGTH } from '@lapel/functions/shared/messages';
import { formatCount } from '@lapel/functions/shared/text';
import { View } from 'react-native';
import { IconButton, Spinner, Text, TextInput } from '../../../components';
import { useUid } from '../../../data';
import { fonts, radius, space, themedStyles } from '../../../theme';
import { useComposer } from '../hooks/useComposer';
import { formatSenderName } from '../services/conversationList';
import ComposerBanner from './ComposerBanner';

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH - 200;

export default function MessageComposer({ inputRef, conversation, target, onSent }) {
  const styles = useStyles();
  const composer = useComposer({ conversation, target, onSent });
  const isEditing = Boolean(target.editedMessage);

  return (
    <>
      <ComposerBanners composer={composer} target={target} />
      {composer.characterCount > COUNTER_THRESHOLD && (
        <LengthCounter count={composer.characterCount} />
      )}
      <View style={styles.row}>
        <View style={styles.field}>
          <TextInput
            ref={inputRef}
            multiline
            aria-label="Message"
            placeholder={composer.attachment ? 'Add a caption' : 'Message'}
            value={composer.text}
            onChangeText={composer.setText}
            style={styles.input}
          />
          {!isEditing && <AttachButton composer={composer} />}
        </View>
        <IconButton
          filled
          icon={isEditing ? 'checkmark' : 'send'}
          label={isEditing ? 'Save changes' : 'Send'}
          size={21}
          disabled={!composer.canSubmit}
          onPress={composer.handleSubmit}
        />
      </View>
    </>
  );
}

function ComposerBanners({ composer, target }) {
  const uid = useUid();
  const { editedMessage, replyTo } = target;
  const { photo, card } = composer.attachment ?? {};

  if (editedMessage) {
    return (
      <ComposerBanner
        icon="create"
        title="Editing message"
        text={buildExcerpt(editedMessage).text}
        closeLabel="Cancel editing"
        onClose={composer.closeEdit}
      />
    );
  }
  return (
    <>
      {replyTo && (
        <ComposerBanner
          icon="arrow-undo"
          title={`Replying to ${replyTo.senderId === uid ? 'yourself' : formatSenderName(replyTo, uid)}`}
          text={replyTo.text}
          closeLabel="Cancel reply"
          onClose={target.endReply}
        />
      )}
      {photo && (
        <ComposerBanner
          imageUri={`data:image/jpeg;base64,${photo.thumbnail}`}
          title="Photo"
          text="Ready to send"
          closeLabel="Remove photo"
          onClose={composer.removeAttachment}
        />
      )}
      {card && (
        <ComposerBanner
          icon="id-card"
          title="Your business card"
          text={[card.name, ...card.emails, ...card.phones].join(' · ')}
          closeLabel="Remove business card"
          onClose={composer.removeAttachment}
        />
      )}
    </>
  );
}

function AttachButton({ composer }) {
  const styles = useStyles();
  return (
    <View style={styles.attachButton}>
      {composer.isPreparingPhoto ? (
        <Spinner label="Preparing photo" />
      ) : (
        <IconButton
          icon="attach"
          label="Attach a photo or card"
          size={25}
          onPress={composer.chooseAttachment}
        />
      )}
    </View>
  );
}

function LengthCounter({ count }) {
  const isTooLong = count > MAX_MESSAGE_LENGTH;
  const ratio = `${formatCount(count)} / ${formatCount(MAX_MESSAGE_LENGTH)}`;
  return (
    <Text variant="caption" align="right" tone={isTooLong ? 'danger' : 'secondary'}>
      {isTooLong ? `Too long to send: ${ratio}` : ratio}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: radius.sheet,
    backgroundColor: colors.field,
  },
  input: {
    flex: 1,
    minHeight: 48,
    maxHeight: 132,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingTop: 13,
    paddingBottom: 13,
    fontFamily: fonts.regular,
    fontSize: 16,
    lineHeight: 22,
    color: colors.text,
    fieldSizing: 'content',
    // The caret shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  attachButton: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
}));
