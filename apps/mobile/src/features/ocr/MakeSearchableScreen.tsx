import { type OcrLanguage, ocrLanguageSchema } from '@paperdesk/contracts';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { getDefaultOcrLanguage } from '../../library/ocr/ocrLanguage';
import type { DocumentRow } from '../../library/schema';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { OptionRow } from '../../ui/OptionRow';
import { ScrollContent } from '../../ui/ScrollContent';
import { StackScreen } from '../../ui/StackScreen';
import { Text } from '../../ui/Text';
import { DocumentLoader } from '../viewer/DocumentLoader';
import { useMakeSearchable } from './useMakeSearchable';

const TITLE = 'Make searchable';

const LANGUAGE_NAMES: Record<OcrLanguage, string> = {
  en: 'English',
  es: 'Spanish',
  fr: 'French',
  de: 'German',
  pt: 'Portuguese',
};

function RecognitionForm({ document }: { document: DocumentRow }): ReactElement {
  const { platform } = useServices();
  const [selectedLanguage, setSelectedLanguage] = useState(() => getDefaultOcrLanguage(platform));
  const startRecognition = useMakeSearchable(document.id);
  return (
    <StackScreen
      title={TITLE}
      footer={
        <Footer>
          <Button label="Recognize text" onPress={() => startRecognition(selectedLanguage)} />
        </Footer>
      }
    >
      <ScrollContent>
        <Text>
          Recognize the words in “{document.name}” so that you can search, copy and highlight them,
          in other apps too.
        </Text>
        <Text color="textMuted">
          The pages will look the same, and those that already have text are skipped. Nothing leaves
          this device.
        </Text>
        <View role="radiogroup">
          <Text role="heading" variant="label">
            Language of the document
          </Text>
          {ocrLanguageSchema.options.map((language) => (
            <OptionRow
              key={language}
              role="radio"
              label={LANGUAGE_NAMES[language]}
              isChecked={language === selectedLanguage}
              onPress={() => setSelectedLanguage(language)}
            />
          ))}
        </View>
      </ScrollContent>
    </StackScreen>
  );
}

export function MakeSearchableScreen({ route }: ScreenProps<'MakeSearchable'>): ReactElement {
  return (
    <DocumentLoader documentId={route.params.documentId} title={TITLE}>
      {({ document }) => <RecognitionForm document={document} />}
    </DocumentLoader>
  );
}
