export { ProjectsBehindScreen as default } from '../../../../features/spec-share/projects-behind-screen';
