import {saveFreeAgentPostSchema, type FreeAgentPost} from '@pinnie/contract/freeAgents';
import {LIMITS} from '@pinnie/contract/limits';
import {StackActions, useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {Form} from '../../components/forms/Form';
import {SelectField} from '../../components/forms/SelectField';
import {TextField} from '../../components/forms/TextField';
import {useForm} from '../../components/forms/useForm';
import {showSuccessToast} from '../../components/overlays/toasts';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {useCurrentUser} from '../../repositories/currentUser';
import {
  useListFreeAgentPostsQuery,
  useSaveFreeAgentPostMutation,
} from '../../repositories/freeAgents';
import {useGetLeagueQuery} from '../../repositories/leagues';
import {describeSkill, SKILL_LEVELS} from './skillLevels';

const SKILL_CHOICES = SKILL_LEVELS.map(level => ({value: level, label: String(level)}));
const NEW_POST_VALUES = {position: '', skill: 3, note: ''};

function PostForm({leagueId, post}: {leagueId: string; post: FreeAgentPost | undefined}) {
  const navigation = useNavigation();
  const [savePost] = useSaveFreeAgentPostMutation();
  const {position, skill, note} = post ?? NEW_POST_VALUES;
  const form = useForm({
    schema: saveFreeAgentPostSchema,
    initialValues: {position, skill, note},
    async onSubmit(request) {
      await savePost({...request, leagueId}).unwrap();
      showSuccessToast(post ? 'Saved your post.' : "You're on the board.");
      navigation.dispatch(StackActions.popTo('FreeAgents', {leagueId}));
    },
  });
  return (
    <Form form={form} submitLabel={post ? 'Save post' : 'Post'}>
      <TextField name="position" label="Position" hint={'Where you like to play, or "Any".'} />
      <SelectField
        name="skill"
        label="Skill level"
        appearance="segments"
        choices={SKILL_CHOICES}
        hint={describeSkill(form.values.skill)}
      />
      <TextField
        multiline
        name="note"
        label="Note (optional)"
        placeholder="When you're free, and what you've played"
        hint={`${form.values.note.length} of ${LIMITS.noteLength} characters`}
      />
    </Form>
  );
}

export default function FreeAgentPostScene({
  route: {params},
}: StaticScreenProps<{leagueId: string}>) {
  const {leagueId} = params;
  const user = useCurrentUser();
  return (
    <Screen
      kind="form"
      title="Your free agent post"
      subtitle={useGetLeagueQuery(leagueId).data?.name}>
      <QueryView query={useListFreeAgentPostsQuery(leagueId)} waitsForRefresh>
        {posts => (
          <PostForm leagueId={leagueId} post={posts.find(({userId}) => userId === user.id)} />
        )}
      </QueryView>
    </Screen>
  );
}
