import WalkIcon from '@mui/icons-material/DirectionsWalk';
import DownloadIcon from '@mui/icons-material/Download';
import TrophyIcon from '@mui/icons-material/EmojiEvents';
import EventIcon from '@mui/icons-material/Event';
import FlagIcon from '@mui/icons-material/Flag';
import GroupsIcon from '@mui/icons-material/Groups';
import HistoryIcon from '@mui/icons-material/History';
import HomeIcon from '@mui/icons-material/Home';
import LandscapeIcon from '@mui/icons-material/Landscape';
import PlaceIcon from '@mui/icons-material/Place';
import SettingsIcon from '@mui/icons-material/Settings';
import {Divider} from '@mui/material';
import type {ComponentType} from 'react';
import {Menu} from 'react-admin';
import {texts} from '../locales';

const item = (to: string, {title}: {title: string}, Icon: ComponentType) => (
  <Menu.Item to={to} primaryText={title} leftIcon={<Icon />} />
);

export function ConsoleMenu() {
  const t = texts();
  return (
    <Menu>
      {item('/', t.home, HomeIcon)}
      {item('/rankings', t.rankings, TrophyIcon)}
      {item('/exports', t.exports, DownloadIcon)}
      <Divider variant="middle" />
      {item('/walkers', t.walkers, WalkIcon)}
      {item('/review-days', t.review, FlagIcon)}
      <Divider variant="middle" />
      {item('/areas', t.areas, PlaceIcon)}
      {item('/groups', t.groups, GroupsIcon)}
      {item('/events', t.events, EventIcon)}
      {item('/tour-stops', t.tour, LandscapeIcon)}
      <Divider variant="middle" />
      {item('/settings', t.settings, SettingsIcon)}
      {item('/changes', t.changes, HistoryIcon)}
    </Menu>
  );
}
