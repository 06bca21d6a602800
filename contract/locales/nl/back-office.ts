import bankFiles from './screens/bank-files.json';
import board from './screens/board.json';
import demo from './screens/demo.json';
import door from './screens/door.json';
import fighter from './screens/fighter.json';
import galas from './screens/galas.json';
import gym from './screens/gym.json';
import operator from './screens/operator.json';
import statements from './screens/statements.json';

export default { bankFiles, board, demo, door, fighter, galas, gym, operator, statements };
