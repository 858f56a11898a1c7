import {useTheme} from '../../context/theme.context';

const MARKS = {stop: '#047857', doneStop: '#64748B', here: '#0EA5E9'};

const MAP_COLORS = {
  light: {
    ...MARKS,
    land: '#F1F5F9',
    water: '#C3D7F5',
    county: '#DAE1EB',
    state: '#A9B6C8',
    country: '#7C8CA2',
  },
  dark: {
    ...MARKS,
    land: '#253247',
    water: '#0C1630',
    county: '#334155',
    state: '#52627A',
    country: '#7C8CA2',
  },
};

export const useMapColors = (): typeof MAP_COLORS.light =>
  MAP_COLORS[useTheme().scheme];
