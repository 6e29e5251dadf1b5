import bellOutline from '@iconify-icons/mdi/bell-outline';
import {
  createAnnouncementSchema,
  type CreateAnnouncementRequest,
} from '@pinnie/contract/announcements';
import {LIMITS} from '@pinnie/contract/limits';
import {formatCount} from '@pinnie/contract/wording';
import {StyleSheet} from 'react-native';
import {Form} from '../../components/forms/Form';
import {TextField} from '../../components/forms/TextField';
import {useForm} from '../../components/forms/useForm';
import {Notice} from '../../components/Notice';

interface AnnouncementFormProps {
  initialValues: CreateAnnouncementRequest;
  /** States who is notified. */
  notice: string;
  submitLabel: string;
  onSubmit(request: CreateAnnouncementRequest): Promise<void>;
}

function describeLength(text: string, maxLength: number): string {
  return `${text.length.toLocaleString('en-US')} of ${formatCount(maxLength, 'character')}`;
}

export function AnnouncementForm({
  initialValues,
  notice,
  submitLabel,
  onSubmit,
}: AnnouncementFormProps) {
  const form = useForm({schema: createAnnouncementSchema, initialValues, onSubmit});
  const {title, body} = form.values;
  return (
    <Form form={form} submitLabel={submitLabel}>
      <TextField
        name="title"
        label="Title"
        hint={describeLength(title, LIMITS.announcementTitleLength)}
      />
      <TextField
        name="body"
        label="Message"
        hint={describeLength(body, LIMITS.announcementBodyLength)}
        multiline
        style={styles.body}
      />
      <Notice icon={bellOutline} message={notice} />
    </Form>
  );
}

const styles = StyleSheet.create({body: {minHeight: 180}});
