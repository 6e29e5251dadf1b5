import {useState, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {ListRow} from '../ListRow';
import {ShowMenuContext, type Menu} from './menu';
import {Sheet} from './Sheet';

export function MenuProvider({children}: PropsWithChildren) {
  const [menu, setMenu] = useState<Menu | null>(null);
  return (
    <ShowMenuContext value={setMenu}>
      {children}
      {menu && (
        <Sheet title={menu.title} onClose={() => setMenu(null)}>
          <View>
            {menu.actions.map(({label, icon, isDestructive, writes, onPress}) => (
              <ListRow
                key={label}
                title={label}
                titleColor={isDestructive ? 'danger' : 'text'}
                icon={icon}
                iconColor={isDestructive ? 'danger' : 'primary'}
                trailing={null}
                writes={writes}
                onPress={() => {
                  setMenu(null);
                  onPress();
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </ShowMenuContext>
  );
}
