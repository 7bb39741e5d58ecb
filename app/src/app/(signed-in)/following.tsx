export { FollowingScreen as default } from '../../features/follows/following-screen';
