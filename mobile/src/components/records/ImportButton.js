import { useNavigation } from '@react-navigation/native';
import { Button } from '../Button.js';

/** Opens Import. On a show's tab, `exhibitionId` and `entity` say what the rows become. */
export function ImportButton({ exhibitionId, entity, mode = 'text' }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate('Import', exhibitionId && { exhibitionId, entity });
  return <Button mode={mode} icon="tray-arrow-down" label="Import" onPress={open} />;
}
