import createIconSet from '@expo/vector-icons/createIconSet';
import codePoints from '../../../assets/fonts/icons.json';
import font from '../../../assets/fonts/icons.ttf';

// The Material Community icons that we use; `npm run assets` cuts the font. Metro gives this to Paper and toastify too.
export default createIconSet(codePoints, 'work-blocker-icons', font);
