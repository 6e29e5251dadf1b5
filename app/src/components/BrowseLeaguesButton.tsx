import {useNavigation} from '@react-navigation/native';
import {Button, type ButtonProps} from './Button';

export function BrowseLeaguesButton(props: Pick<ButtonProps, 'variant' | 'size'>) {
  const navigation = useNavigation();
  return (
    <Button
      label="Browse leagues"
      onPress={() => navigation.navigate('Tabs', {screen: 'Leagues'}, {pop: true})}
      {...props}
    />
  );
}
