export { FigureListScreen as default } from '../../src/screens/dashboards/FigureListScreen';
