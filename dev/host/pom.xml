<?xml version="1.0" encoding="UTF-8"?>
<!-- The engine's sources and a desktop in place of Android, as one runnable jar. build.ts runs this. -->
<project xmlns="http://maven.apache.org/POM/4.0.0">
  <modelVersion>4.0.0</modelVersion>
  <parent>
    <groupId>app.towline</groupId>
    <artifactId>parent</artifactId>
    <version>1</version>
    <relativePath>../../engine/parent.xml</relativePath>
  </parent>
  <artifactId>host</artifactId>

  <properties>
    <host.output>${project.basedir}/target</host.output>
  </properties>

  <dependencies>
    <dependency>
      <groupId>net.java.dev.jna</groupId>
      <artifactId>jna</artifactId>
      <version>5.19.1</version>
    </dependency>
  </dependencies>

  <build>
    <directory>${host.output}</directory>
    <finalName>host</finalName>
    <plugins>
      <plugin>
        <groupId>org.jetbrains.kotlin</groupId>
        <artifactId>kotlin-maven-plugin</artifactId>
        <configuration>
          <sourceDirs>
            <sourceDir>${project.basedir}/src</sourceDir>
            <sourceDir>${project.basedir}/../../engine/src/main/kotlin</sourceDir>
          </sourceDirs>
        </configuration>
      </plugin>
      <plugin>
        <artifactId>maven-shade-plugin</artifactId>
        <version>3.6.0</version>
        <executions>
          <execution>
            <goals>
              <goal>shade</goal>
            </goals>
            <configuration>
              <createDependencyReducedPom>false</createDependencyReducedPom>
              <filters>
                <!-- dnsjava offers itself as the JVM's resolver, with classes that a plain jar hides. -->
                <filter>
                  <artifact>dnsjava:dnsjava</artifact>
                  <excludes>
                    <exclude>META-INF/**</exclude>
                  </excludes>
                </filter>
              </filters>
              <transformers>
                <transformer implementation="org.apache.maven.plugins.shade.resource.ManifestResourceTransformer">
                  <manifestEntries>
                    <Main-Class>app.towline.host.MainKt</Main-Class>
                    <!-- For a channel's descriptor, to tie it to a device. -->
                    <Add-Exports>java.base/sun.nio.ch</Add-Exports>
                    <Enable-Native-Access>ALL-UNNAMED</Enable-Native-Access>
                  </manifestEntries>
                </transformer>
              </transformers>
            </configuration>
          </execution>
        </executions>
      </plugin>
    </plugins>
  </build>
</project>
