import { useSelector } from 'react-redux';
import { selectApplication } from '../store/selectors';
import MissingScreen from './MissingScreen';

/** Gives a screen the `application` that its route names. */
export default function withApplication(Screen) {
  return function ApplicationScreen(props) {
    const application = useSelector((state) => selectApplication(state, props.route.params?.id));
    return application ? <Screen application={application} {...props} /> : <MissingScreen />;
  };
}
