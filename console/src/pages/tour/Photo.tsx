import {Avatar} from '@mui/material';
import {colors} from '@village-walk/core';
import {texts} from '../../locales';

export function Photo({url, width}: {url: string | null; width: number}) {
  const t = texts().tour;
  return (
    <Avatar
      variant="rounded"
      src={url ?? undefined}
      alt={t.photo}
      sx={{
        width,
        height: (width * 2) / 3,
        bgcolor: colors.row,
        color: 'text.secondary',
        typography: 'caption',
      }}>
      {t.noPhoto}
    </Avatar>
  );
}
