export { RankingScreen as default } from '../../features/spec-share/ranking-screen';
