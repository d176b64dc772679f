import { useDispatch } from 'react-redux';
import { websiteLink } from '#common/input/websites.js';
import { openLink } from '#services/openLink';
import { showError } from '#store/session/feedback.js';
import { ActionRow } from '../ActionRow.js';
import { Detail } from '../Page.js';

/** Opens a website. Text that is no address is only shown. */
export function WebsiteRow({ website }) {
  const dispatch = useDispatch();
  const link = website && websiteLink(website);
  if (!link) return <Detail label="Website" value={website} />;
  const open = () => openLink(link).catch(() => dispatch(showError(`This device cannot open ${website}.`)));
  return <ActionRow icon="web" label="Open website" detail={website} onPress={open} />;
}
