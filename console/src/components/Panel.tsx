import {Card, styled} from '@mui/material';

export const Panel = styled(Card)({padding: 24});
