// FlashList's `CellRendererComponent`. Only a browser needs more than a plain view: see `ListCell.web.tsx`.
export { View as ListCell } from 'react-native';
