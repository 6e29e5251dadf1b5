import magnify from '@iconify-icons/mdi/magnify';
import plus from '@iconify-icons/mdi/plus';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Input} from '../../components/forms/Input';
import {Footer} from '../../components/screen/Footer';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {useAdminTasksQuery} from '../../repositories/adminTasks';
import {useCurrentUser} from '../../repositories/currentUser';
import {useListLeaguesQuery} from '../../repositories/leagues';
import {MIN_TARGET_SIZE, READABLE_WIDTH, SCREEN_PADDING} from '../../styles/layout';
import {ConsoleList} from './ConsoleList';

export default function ConsoleScene() {
  const navigation = useNavigation();
  const {schoolName} = useCurrentUser();
  const leaguesQuery = useListLeaguesQuery();
  const tasksQuery = useAdminTasksQuery();
  const [search, setSearch] = useState('');
  return (
    <Screen
      title="Admin console"
      subtitle={schoolName}
      headerContent={
        <View style={styles.search}>
          <Input
            aria-label="Search leagues"
            placeholder="Search leagues"
            icon={magnify}
            autoCorrect={false}
            clearButtonMode="while-editing"
            enterKeyHint="search"
            value={search}
            onChangeText={setSearch}
            boxStyle={styles.searchBox}
          />
        </View>
      }>
      <QueryView query={leaguesQuery}>
        {leagues => (
          <QueryView query={tasksQuery}>
            {tasks => <ConsoleList leagues={leagues} tasks={tasks} search={search} />}
          </QueryView>
        )}
      </QueryView>
      <Footer>
        <Button
          writes
          label="New league"
          icon={plus}
          onPress={() => navigation.navigate('CreateLeague')}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {...READABLE_WIDTH, paddingHorizontal: SCREEN_PADDING, paddingBottom: 12},
  searchBox: {minHeight: MIN_TARGET_SIZE},
});
