export {buildPreview as default} from '@dev/driver/builtPreview';
