import {Link} from 'react-admin';

export function WalkerLink({id, children}: {id: string; children: string}) {
  return (
    <Link to={`/walkers/${id}`} sx={{fontWeight: 700}}>
      {children}
    </Link>
  );
}
