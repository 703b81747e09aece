import { ScrollView, View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import Button from '../Button';
import Overlay from '../Overlay';
import Text from '../Text';

export default function ConfirmDialog({
  title,
  message,
  action = 'OK',
  cancel = 'Cancel',
  danger,
  visible,
  onAnswer,
  onClosed,
}) {
  const styles = useStyles();
  const decline = () => onAnswer(false);
  return (
    <Overlay
      isDialog
      visible={visible}
      label={title}
      rise={space.md}
      onClose={decline}
      onClosed={onClosed}
    >
      <View style={styles.centre}>
        <View style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.words}>
            <Text role="heading" variant="headline">
              {title}
            </Text>
            {message ? <Text tone="secondary">{message}</Text> : null}
          </ScrollView>
          <View style={styles.buttons}>
            {cancel ? (
              <Button title={cancel} kind="neutral" onPress={decline} style={styles.button} />
            ) : null}
            <Button
              title={action}
              kind={danger ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
              style={styles.button}
            />
          </View>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    gap: 20,
    padding: 20,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  words: { gap: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: space.sm },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
