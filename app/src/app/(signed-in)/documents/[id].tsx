export { ViewerScreen as default } from '../../../features/documents/viewer-screen';
