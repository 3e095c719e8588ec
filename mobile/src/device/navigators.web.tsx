// In a browser the app uses no header, gesture or animation of the library's views, which would cost every launch
// their code. So these are the library's routers, under plain elements.
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from "@react-navigation/native";
import { memo, type ReactElement, type ReactNode, useState } from "react";

type SceneProps = { descriptor: { render(): ReactNode } | undefined; isOpen: boolean };

/** A covered screen is hidden in a way that keeps its layout, so going back is quick. index.html has the classes. */
const Scene = memo(function Scene({ descriptor, isOpen }: SceneProps): ReactElement {
  return (
    <div aria-hidden={!isOpen} className={isOpen ? "screen" : "screen covered"}>
      {descriptor?.render()}
    </div>
  );
});

function StackNavigator(props: { children: ReactNode }): ReactElement {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(
    <div className="screens">
      {state.routes.map(({ key }, index) => (
        <Scene key={key} descriptor={descriptors[key]} isOpen={index === state.index} />
      ))}
    </div>,
  );
}

type TabsProps = { children: ReactNode; tabBar: (props: object) => ReactNode };

/** A tab is mounted when it is first opened, and then stays. */
function TabNavigator({ tabBar, ...props }: TabsProps): ReactElement {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, props);
  const openKey = state.routes[state.index]?.key;
  const [visited, setVisited] = useState([openKey]);
  if (!visited.includes(openKey)) setVisited([...visited, openKey]);
  return render(
    <div className="screens">
      {state.routes
        .filter(({ key }) => visited.includes(key))
        .map(({ key }) => (
          <Scene key={key} descriptor={descriptors[key]} isOpen={key === openKey} />
        ))}
      {tabBar({ state, navigation })}
    </div>,
  );
}

export const createStack = createNavigatorFactory(StackNavigator);
export const createTabs = createNavigatorFactory(TabNavigator);
