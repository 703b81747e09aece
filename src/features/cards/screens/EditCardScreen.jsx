import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  FallbackScreen,
  IconButton,
  Inline,
  Screen,
  SubmitButton,
  toast,
} from '../../../components';
import { space } from '../../../theme';
import CardFields from '../components/CardFields';
import CardPreviewSheet from '../components/CardPreviewSheet';
import FittedCardFace from '../components/FittedCardFace';
import { useCardEditor } from '../hooks/useCardEditor';
import { useDraftCard } from '../hooks/useDraftCard';
import { useMyCard } from '../hooks/useMyCard';

export default function EditCardScreen({ navigation }) {
  const myCard = useMyCard();

  function handleSaved() {
    toast.show('Card saved.');
    navigation.goBack();
  }

  if (!myCard.data) {
    return <FallbackScreen title="Edit card" query={myCard} />;
  }
  return <CardEditor profile={myCard.profile} settings={myCard.settings} onSaved={handleSaved} />;
}

function CardEditor(editorOptions) {
  const { form, saveCard, discardChanges } = useCardEditor(editorOptions);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);

  return (
    <Screen
      scroll
      title="Edit card"
      actions={
        <Inline gap={0}>
          {form.formState.isDirty && (
            <Button kind="plain" size="small" title="Discard" onPress={discardChanges} />
          )}
          <IconButton
            icon="eye-outline"
            label="See it as others do"
            onPress={() => setIsPreviewOpen(true)}
          />
        </Inline>
      }
      top={
        <DraftPreview
          form={form}
          isSheetOpen={isPreviewOpen}
          onCloseSheet={() => setIsPreviewOpen(false)}
        />
      }
      footer={<SubmitButton form={form} title="Save card" onPress={saveCard} />}
    >
      <CardFields form={form} />
    </Screen>
  );
}

/** A separate component, so that a keystroke renders the card again and not the whole form. */
function DraftPreview({ form, isSheetOpen, onCloseSheet }) {
  const card = useDraftCard(form);
  return (
    <View style={styles.preview}>
      <FittedCardFace card={card} />
      <CardPreviewSheet card={card} visible={isSheetOpen} onClose={onCloseSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { paddingBottom: space.sm },
});
