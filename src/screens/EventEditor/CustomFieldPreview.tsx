import Eye from 'lucide-react-native/icons/eye';
import {useState} from 'react';
import type {Answers, CustomField} from '../../../domain/api/customFields';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {AnswerField} from '../../components/form/AnswerField';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Layout';

type PreviewedField = Pick<CustomField, 'id' | 'label' | 'type' | 'required' | 'options'>;

/** Working inputs, as on the registration form. The answers are not saved. */
export function CustomFieldPreview({fields}: {fields: readonly PreviewedField[]}) {
  const [answers, setAnswers] = useState<Answers>({});
  return (
    <Card>
      <Row gap="xs">
        <Icon icon={Eye} size={18} color="textAccent" />
        <AppText role="heading" variant="labelBold" color="textAccent" grow>
          What attendees see
        </AppText>
      </Row>
      {fields.map(field => (
        <AnswerField
          key={field.id}
          customField={field}
          value={answers[field.id]}
          onChange={answer => setAnswers({...answers, [field.id]: answer})}
        />
      ))}
    </Card>
  );
}
