export { MissedDosesScreen as default } from '../../features/missedDoses/MissedDosesScreen';
