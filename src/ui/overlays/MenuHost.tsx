import { OptionRow } from '../controls/OptionRow';
import { Row } from '../layout/Row';
import { useMenu } from './menu';
import { Sheet } from './Sheet';

const close = () => useMenu.setState({ open: false });

export function MenuHost() {
  const { menu, open } = useMenu();
  if (!menu) return null;
  return (
    <Sheet open={open} onClose={close} title={menu.title} subtitle={menu.subtitle}>
      {menu.items.map(({ label, checked, onPress, ...item }, index) => {
        const row = {
          ...item,
          title: label,
          onPress: () => {
            // The second press of a double tap can arrive before the sheet has re-rendered.
            if (!useMenu.getState().open) return;
            close();
            return onPress();
          },
        };
        return checked === undefined ? (
          <Row key={index} {...row} />
        ) : (
          <OptionRow key={index} {...row} checked={checked} />
        );
      })}
    </Sheet>
  );
}
