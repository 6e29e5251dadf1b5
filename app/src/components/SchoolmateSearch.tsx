import accountQuestionOutline from '@iconify-icons/mdi/account-question-outline';
import magnify from '@iconify-icons/mdi/magnify';
import type {Schoolmate} from '@pinnie/contract/accounts';
import {LIMITS} from '@pinnie/contract/limits';
import {useState, type ReactNode} from 'react';
import {useSearchSchoolmatesQuery} from '../repositories/schoolmates';
import {formatEmail} from '../utils/formatEmail';
import {useDebouncedValue} from '../utils/useDebouncedValue';
import {Avatar} from './Avatar';
import {ListCard} from './Card';
import {Column} from './Flex';
import {Input} from './forms/Input';
import {ListRow} from './ListRow';
import {EmptyState} from './screen/EmptyState';
import {QueryView} from './screen/QueryView';
import {Text} from './Text';

interface SchoolmateSearchProps {
  autoFocus?: boolean;
  /** Returns the button or badge at the end of a person's row. */
  renderAction(person: Schoolmate): ReactNode;
}

function SearchResults({search, renderAction}: SchoolmateSearchProps & {search: string}) {
  const query = useSearchSchoolmatesQuery(search);
  // After a failure, `data` would still hold the results of the previous search.
  const data = query.isError ? query.currentData : query.data;
  return (
    <QueryView query={{...query, data}}>
      {people =>
        people.length === 0 ? (
          <EmptyState
            icon={accountQuestionOutline}
            title="Nobody by that name"
            message="Check the spelling. People show up here once they've signed in to Pinnie."
          />
        ) : (
          <>
            <ListCard>
              {people.map(person => (
                <ListRow
                  key={person.id}
                  title={person.displayName}
                  caption={person.email && formatEmail(person.email)}
                  leading={
                    <Avatar
                      userId={person.id}
                      name={person.displayName}
                      photoUrl={person.photoUrl}
                    />
                  }
                  actions={renderAction(person)}
                />
              ))}
            </ListCard>
            {people.length === LIMITS.searchResults && (
              <Text variant="caption" color="muted" align="center">
                Showing the first {LIMITS.searchResults}. Type more of the name to narrow it down.
              </Text>
            )}
          </>
        )
      }
    </QueryView>
  );
}

/** A search box and its results. It does not scroll, so it belongs in a `ScrollBody`. */
export function SchoolmateSearch({autoFocus, renderAction}: SchoolmateSearchProps) {
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim());
  return (
    <Column gap={12}>
      <Input
        aria-label="Search by name"
        placeholder="Search by name"
        icon={magnify}
        value={text}
        maxLength={LIMITS.searchLength}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setText}
      />
      {search !== '' && <SearchResults search={search} renderAction={renderAction} />}
    </Column>
  );
}
