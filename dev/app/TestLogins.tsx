import {Button} from '@pinnie/app/src/components/Button';
import {Column, Row} from '@pinnie/app/src/components/Flex';
import {useSave} from '@pinnie/app/src/components/forms/useSave';
import {Text} from '@pinnie/app/src/components/Text';
import {useServices} from '@pinnie/app/src/managers/services';
import {startSession} from '@pinnie/app/src/managers/session';
import {useStoreDispatch} from '@pinnie/app/src/redux/hooks';
import {TEST_LOGINS} from '../demo/testLogins';

export function TestLogins() {
  const {http, apiUrl} = useServices();
  const dispatch = useStoreDispatch();
  const [signInAs] = useSave(async (email: string) => {
    const {data} = await http.post<{token: string}>(`${apiUrl}/dev/sessions`, {email});
    await dispatch(startSession(data.token));
  });

  return (
    <Column gap={8}>
      <Text variant="captionStrong" color="muted" align="center">
        Or try the demo campus as
      </Text>
      <Row gap={8} justify="center" wrap>
        {Object.values(TEST_LOGINS).map(({role, email}) => (
          <Button
            key={role}
            label={role}
            variant="secondary"
            size="small"
            onPress={() => signInAs(email)}
          />
        ))}
      </Row>
    </Column>
  );
}
